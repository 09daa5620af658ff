const EMAIL_PATTERN = /^[^\s@<>,;:"]+@[^\s@<>,;:".]+(?:\.[^\s@<>,;:".]+)+$/;
/** A bare address, a "mailto:" link or a mail client's "Name <address>". */
const WRAPPER_PATTERN = /^(?:mailto:|[^@]*<)?([^<>]*?)>?[.,;]?$/i;

/** Returns the lowercase address, or null unless `text` is exactly one. */
export function parseEmailAddress(text: string): string | null {
  const address = WRAPPER_PATTERN.exec(text.trim())?.[1]?.trim();
  return address && EMAIL_PATTERN.test(address) ? address.toLowerCase() : null;
}
