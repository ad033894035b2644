import { expose } from 'comlink';
import { createSerial } from '../../src/services/tasks';
import '../workers/carryFaults';
import { fileNameOf, type Sample } from './catalog';
import { drawPages } from './drawing/pages';
import { cometCouriers } from './series/cometCouriers';
import { foxgloveWood } from './series/foxgloveWood';
import { inkRonin } from './series/inkRonin';
import { longDive } from './series/longDive';
import { neonAlibi } from './series/neonAlibi';
import type { Series } from './series/series';

const SERIES: Record<Sample['series'], Series> = {
  'Comet Couriers': cometCouriers,
  'Foxglove Wood': foxgloveWood,
  'Ink Ronin': inkRonin,
  'Neon Alibi': neonAlibi,
  'The Long Dive': longDive,
};

/** Draws a sample's pages, and writes its ComicInfo.xml. */
async function print(sample: Sample) {
  const series = SERIES[sample.series];
  const issue = series.issues[(sample.number ?? 1) - 1];
  if (!issue) {
    throw new Error(`${fileNameOf(sample)} has no drawings.`);
  }
  const jpegs = [];
  for (const page of drawPages(series, issue)) {
    const jpeg = await page.convertToBlob({
      type: 'image/jpeg',
      quality: 0.85,
    });
    jpegs.push(new Uint8Array(await jpeg.arrayBuffer()));
  }
  const comicInfo = `<?xml version="1.0" encoding="utf-8"?>
    <ComicInfo>
      <Title>${issue.story}</Title>
      <Series>${sample.series}</Series>
      <Number>${sample.number ?? ''}</Number>
      <Summary>${issue.summary}</Summary>
      <Year>${series.year}</Year>
      <Publisher>${series.publisher}</Publisher>
      <Manga>${series.isManga ? 'YesAndRightToLeft' : 'No'}</Manga>
    </ComicInfo>`;
  return { jpegs, comicInfo };
}

const inTurn = createSerial();
const press = { print: (sample: Sample) => inTurn(() => print(sample)) };

export type Press = typeof press;
expose(press);
