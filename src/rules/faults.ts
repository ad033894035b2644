const FAULTS = {
  empty: 'The file is empty.',
  'unknown-type': 'Its content is not PDF, ZIP or RAR.',
  'seven-zip': 'It is a 7-Zip archive. Save it again as ZIP.',
  damaged: 'Its data is damaged or incomplete.',
  'no-images': 'The archive holds no images (JPEG, PNG, WebP or GIF).',
  'locked-archive': 'It is a password-protected archive.',
  'locked-pdf': 'It needs a password to open.',
  split: 'It is one part of a split archive.',
  compression: 'It uses an unknown compression method.',
  'large-dictionary': 'Its RAR dictionary is past the limit of 256 MB.',
  'too-many-entries': 'It is past the limit of 20,000 entries.',
  'page-too-large': 'A page is past the limit of 256 MB unpacked.',
  'too-many-pixels': 'The image is past the limit of 80 megapixels.',
} as const;

export type Fault = keyof typeof FAULTS;

/** The fault lies in the comic's file, not in the tablet or its storage. */
export class UnreadableFile extends Error {
  readonly fault: Fault;

  constructor(fault: Fault) {
    super(FAULTS[fault]);
    this.fault = fault;
  }
}

export class NotEnoughStorage extends Error {
  constructor() {
    super('Not enough storage');
  }
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export interface ImportFailure {
  error: string;
  cause: string | null;
}

export function describeImportFailure(thrown: unknown): ImportFailure {
  const cause = messageOf(thrown);
  if (thrown instanceof NotEnoughStorage) {
    return { error: cause, cause: null };
  }
  if (!(thrown instanceof UnreadableFile)) {
    return { error: 'Could not import this file', cause };
  }
  return thrown.fault === 'locked-pdf'
    ? { error: 'This PDF is locked', cause }
    : { error: 'Unsupported or damaged file', cause };
}
