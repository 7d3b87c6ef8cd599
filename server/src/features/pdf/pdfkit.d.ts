// pdfkit takes a font that fontkit has parsed, which its published types don't say yet.
declare namespace PDFKit.Mixins {
  interface PDFFont {
    font(parsed: ReturnType<typeof import('fontkit').create>): this;
  }
}
