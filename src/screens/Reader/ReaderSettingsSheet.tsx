import { useStore } from 'zustand';
import {
  DIRECTION_OPTIONS,
  DirectionOverrideChoice,
} from '../../components/comic/DirectionChoice';
import { Sheet, type SheetControl } from '../../components/common/Sheet';
import { toastFailure } from '../../components/common/Toasts';
import { RadioChips } from '../../components/ui/ChipGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useLaunched } from '../../contexts/launched';
import type { Direction } from '../../rules/comic';
import type { ReaderSettings } from '../../rules/settings';
import { editComic } from '../../services/database/edits';

const LAYOUTS = [
  ['single', 'Single'],
  ['double', 'Double'],
  ['auto', 'Automatic'],
] as const;
const FITS = [
  ['width', 'Width'],
  ['height', 'Height'],
  ['screen', 'Screen'],
] as const;
const BACKGROUNDS = [
  ['black', 'Black'],
  ['gray', 'Gray'],
  ['white', 'White'],
] as const;

const showFailure = toastFailure('Could not save the setting');

interface Props extends SheetControl {
  comicId: string;
  override: Direction | null;
}

export function ReaderSettingsSheet({ comicId, override, ...control }: Props) {
  const { readerSettings, services } = useLaunched();
  const settings = useStore(readerSettings);
  const isVertical = (override ?? settings.direction) === 'vertical';

  const bind = <Name extends keyof ReaderSettings>(name: Name) => ({
    value: settings[name],
    onChange: (value: ReaderSettings[Name]) =>
      readerSettings.change({ [name]: value }).catch(showFailure),
  });

  return (
    <Sheet {...control} title="Reader settings">
      <RadioChips
        label="Direction for all comics"
        options={DIRECTION_OPTIONS}
        {...bind('direction')}
      />
      <DirectionOverrideChoice
        value={override}
        onChange={directionOverride =>
          editComic(
            services.db,
            comicId,
            { directionOverride },
            services.platform.now(),
          ).catch(showFailure)
        }
      />
      <RadioChips
        label="Page layout"
        hint={
          isVertical
            ? 'Vertical scroll always shows one page across, fitted to the width.'
            : 'Automatic shows two pages in landscape.'
        }
        options={LAYOUTS}
        {...bind('layout')}
      />
      <RadioChips label="Fit" options={FITS} {...bind('fit')} />
      <RadioChips
        label="Background"
        options={BACKGROUNDS}
        {...bind('background')}
      />
      <SwitchRow
        icon="hand-left-outline"
        label="Tap zones"
        {...bind('tapZones')}
      />
      <SwitchRow
        icon="sunny-outline"
        label="Keep the screen awake"
        {...bind('keepAwake')}
      />
      <SwitchRow
        icon="expand-outline"
        label="Hide the status bar"
        {...bind('hideStatusBar')}
      />
    </Sheet>
  );
}
