import { formatCount } from '../../rules/text';
import { type ImportJob, isSettled } from '../../stores/importQueue';

export function batchTitle(jobs: readonly ImportJob[]): string {
  const settled = jobs.filter(isSettled).length;
  return settled === jobs.length
    ? 'Import finished'
    : `Importing ${formatCount(settled + 1)} of ${formatCount(jobs.length)}`;
}

/** "38 imported · 1 skipped · 1 failed", without the parts that are zero. */
export function batchTally(jobs: readonly ImportJob[]): string {
  const tally = {
    imported: jobs.filter(
      job => job.state === 'done' && job.outcome !== 'duplicate',
    ),
    skipped: jobs.filter(job => job.outcome === 'duplicate'),
    failed: jobs.filter(job => job.state === 'failed'),
  };
  return Object.entries(tally)
    .filter(([, ended]) => ended.length > 0)
    .map(([word, ended]) => `${formatCount(ended.length)} ${word}`)
    .join(' · ');
}
