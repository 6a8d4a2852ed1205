export type Guide = {
  title: string;
  summary: string;
  keyPoints: string[];
  /** Markdown without links or images. */
  body: string;
  tryThis: string;
  sources: string;
};
