/** Renders an HTML document as A4 pages. Dismissing the system's dialog is not a failure. */
interface Printing {
  printDocument: (html: string) => Promise<void>;
  sharePdf: (html: string, fileName: string) => Promise<void>;
}

export interface InviteServices {
  printing: Printing;
}
