/** All lengths are in points (1/72 inch). */
export interface PageSetup {
  width: number;
  height: number;
  margin: number;
}

export interface PrintJob {
  /** A complete document with a `<head>` and no `@page` rule: the printer applies `page`. */
  html: string;
  page: PageSetup;
  /** Relative to the data directory. An existing file is replaced only on success. */
  outputPath: string;
}

export interface Printer {
  /** Runs one job at a time, and rejects a job that times out. */
  printToFile(job: PrintJob): Promise<void>;
}
