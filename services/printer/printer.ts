export interface Printer {
  /** Opens the system's print dialog. */
  printHtml(html: string): Promise<void>;
}
