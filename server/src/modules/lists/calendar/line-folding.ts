const LINE_BREAK = '\r\n';
/** RFC 5545 allows 75 bytes, of which a continuation line spends one on its leading space. */
const MAX_LINE_BYTE_COUNT = 74;

const encoder = new TextEncoder();
const lineBuffer = new Uint8Array(MAX_LINE_BYTE_COUNT);

function foldLine(line: string): string {
  // `encodeInto` stops before the first character that does not fit completely.
  const { read: fittingLength } = encoder.encodeInto(line, lineBuffer);
  if (fittingLength === line.length) return line;
  return `${line.slice(0, fittingLength)}${LINE_BREAK} ${foldLine(line.slice(fittingLength))}`;
}

/**
 * ical-generator's `foldLines` constructs a `TextEncoder` for every character, which blocks the
 * event loop for seconds on a calendar of thousands of events.
 */
export function foldLines(text: string): string {
  return text.split(LINE_BREAK).map(foldLine).join(LINE_BREAK);
}
