import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';
import PDFDocument from 'pdfkit';
import { oneLine } from './paper';

const { resolve } = createRequire(import.meta.url);
const arimo = (cut: string) =>
  parseFont(readFileSync(resolve(`@expo-google-fonts/arimo/${cut}/Arimo_${cut}.ttf`)));

// PDF's built-in fonts lack Ł, and the narrow space in French amounts. Arimo has both, and digits
// that line up in columns. All PDFs share the parsed fonts, since parsing takes longer than all else.
const FONTS = { regular: arimo('400Regular'), bold: arimo('700Bold') };

/** Arimo lacks the sign for a diameter, and the invisible mark that a phone puts after ® or ™. */
const printable = (text: string) =>
  oneLine(text)
    .replaceAll('⌀', 'Ø')
    .replace(/\p{Variation_Selector}/gu, '');

const MARGINS = { top: 46, left: 50, right: 50, bottom: 62 };

/** Greys, so that the only colours on the page are those of the business's logo. */
export const INK = { text: '#1f2937', muted: '#5b6472', rule: '#dfe3e8', band: '#f1f5f9' };

export interface TextStyle {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

/** A column of the page, measured from the left margin. */
export interface Span {
  x: number;
  width: number;
}

export type Cell = Span & TextStyle & { text: string };

export const CAPTION: TextStyle = { size: 8, bold: true, color: INK.muted };

export const paragraphsOf = (text: string) =>
  text
    .split(/[\r\n]+/)
    .map(paragraph => paragraph.trim())
    .filter(Boolean);

/** A PDF that is written from top to bottom. `y` is how far down its last page that has come. */
export class Pages {
  readonly pdf: PDFKit.PDFDocument;
  readonly left = MARGINS.left;
  readonly width: number;
  y = MARGINS.top;
  /** Draws what each new page starts with. */
  onNewPage: (() => void) | null = null;

  constructor(options: PDFKit.PDFDocumentOptions) {
    this.pdf = new PDFDocument({ ...options, margins: MARGINS, bufferPages: true });
    this.width = this.pdf.page.width - MARGINS.left - MARGINS.right;
  }

  get bottom(): number {
    return this.pdf.page.height - MARGINS.bottom;
  }

  /** The column of that width at the right margin. */
  atRight(width: number): Span {
    return { x: this.width - width, width };
  }

  widthOf(text: string, style: TextStyle = {}): number {
    return Math.ceil(this.styled(style).widthOfString(text)) + 1;
  }

  heightOf(...cells: Cell[]): number {
    return Math.max(
      ...cells.map(cell =>
        this.styled(cell).heightOfString(printable(cell.text), { width: cell.width }),
      ),
    );
  }

  /** Turns the page unless this much still fits on it. */
  makeRoom(height: number): void {
    if (this.y + height > this.bottom) {
      this.pdf.addPage();
      this.y = MARGINS.top;
      this.onNewPage?.();
    }
  }

  /** Writes cells side by side, on one page, and moves below the tallest. */
  write(...cells: Cell[]): void {
    const height = this.heightOf(...cells);
    this.makeRoom(height);
    cells.forEach(cell => this.place(cell, this.y));
    this.y += height;
  }

  /** Writes one cell anywhere on the page. What doesn't fit its height is cut short. */
  place({ text, x, width, ...style }: Cell, y: number, height = this.pdf.page.height): void {
    this.styled(style)
      .fillColor(style.color ?? INK.text)
      .text(printable(text), this.left + x, y, {
        width,
        height,
        align: style.align,
        ellipsis: true,
      });
  }

  /** Starts each column at the same height, and moves below the longest. */
  columns(...columns: (() => void)[]): void {
    const top = this.y;
    const ends = columns.map(draw => {
      this.y = top;
      draw();
      return this.y;
    });
    this.y = Math.max(...ends);
  }

  /** Writes cells on a rounded band of colour. */
  band({ x, width }: Span, color: string, padding: number, ...cells: Cell[]): void {
    const height = this.heightOf(...cells) + 2 * padding;
    this.makeRoom(height);
    this.pdf.roundedRect(this.left + x, this.y, width, height, 4).fill(color);
    // The gap that follows each line would otherwise push the text off centre.
    cells.forEach(cell => this.place(cell, this.y + padding + 1.5));
    this.y += height;
  }

  rule(y = this.y): void {
    this.pdf.rect(this.left, y, this.width, 0.5).fill(INK.rule);
  }

  private styled({ size = 9.5, bold }: TextStyle) {
    return this.pdf
      .font(bold ? FONTS.bold : FONTS.regular)
      .fontSize(size)
      .lineGap(3);
  }
}
