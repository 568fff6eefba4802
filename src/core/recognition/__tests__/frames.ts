const LINE_HEIGHT = 24;

export function frame(text, left, top, move = (point) => point) {
  const [right, bottom] = [left + text.length * 13, top + LINE_HEIGHT];
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return { text, corners: corners.map(move).map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) })) };
}

/** A table's cells column by column, as ML Kit gives them. */
export function tableFrames(rows, move) {
  return rows[0].flatMap((_, column) =>
    rows.flatMap((cells, row) => (cells[column] ? frame(cells[column], column * 240, row * 48, move) : [])),
  );
}

/** Tesseract's output for lines such as "take 500mg@60", where 60 is a confidence. A word is `pitch` wide. */
export function tesseractOutput(...lines) {
  const pitch = 100;
  const rows = lines.flatMap((line, row) =>
    line.split(' ').flatMap((word, place) => {
      const [text, confidence = 95] = word.split('@');
      const box = [place * pitch, row * 50, pitch - 10, 30];
      return text ? [5, 1, 1, 1, row + 1, place + 1, ...box, confidence, text].join('\t') : [];
    }),
  );
  return { tsv: rows.join('\n'), text: lines.join('\n').replace(/@\d+/g, '') };
}
