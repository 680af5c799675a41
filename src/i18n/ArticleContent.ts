export interface Citation {
  title: string;
  publisher: string;
  url: string;
}

export type ArticleBlock =
  | { kind: 'heading' | 'paragraph'; text: string }
  | { kind: 'bullets' | 'steps'; items: string[] }
  /** `evidence` says how well a claim is supported, and `urgent` when to get help. */
  | { kind: 'evidence' | 'urgent'; title: string; text: string }
  | { kind: 'audiogram'; title: string; caption: string }
  | { kind: 'table'; title: string; rows: [label: string, value: string][] };

/** An article is a structured document, so it is imported whole instead of through `getText`. */
export interface ArticleContent {
  title: string;
  summary: string;
  keyPoints: string[];
  blocks: ArticleBlock[];
  citations: Citation[];
}
