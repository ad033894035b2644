/** Hermes has none. Expo's runtime adds one that reads UTF-8. */
declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}
