const TIMESTAMP_PATTERN = /^((?:\d{1,2}:)?\d{1,3}:[0-5]\d)\s+/;

type TranscriptParagraph = { startS: number | null; heading: string | null; text: string };

/** Formats a duration or a position as m:ss. */
export function formatVideoTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function parseParagraph(paragraph: string): TranscriptParagraph {
  const timestamp = TIMESTAMP_PATTERN.exec(paragraph);
  if (!timestamp) return { startS: null, heading: null, text: paragraph };
  const startS = timestamp[1].split(':').reduce((total, part) => total * 60 + Number(part), 0);
  const [firstLine, ...otherLines] = paragraph.slice(timestamp[0].length).split('\n');
  if (otherLines.length === 0) return { startS, heading: null, text: firstLine };
  return { startS, heading: firstLine, text: otherLines.join('\n') };
}

/** Blank lines separate paragraphs. One that starts with m:ss is timed, and its first line is its heading. */
export function parseTranscript(transcript: string): TranscriptParagraph[] {
  return transcript
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean)
    .map(parseParagraph);
}
