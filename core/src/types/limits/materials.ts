export const LINK_KINDS = ['stream', 'recording', 'slides', 'paper', 'web'] as const;

export const MATERIAL_LIMITS = {
  linksPerSession: 100,
  linkTitle: 200,
  url: 2000,
  filesPerSession: 10,
  fileMegabytes: 30,
  fileName: 160,
} as const;
