/** The switches under "Who can reach you", in Profile and in Privacy. */
export const REACH_CHOICES = [
  {
    key: 'directoryVisible',
    label: 'Visible in directory',
    hint: 'When off, only your connections, meeting partners and those who scan your badge see your profile. Speakers stay on their sessions.',
  },
  {
    key: 'meetingsEnabled',
    label: 'Allow meeting requests',
    hint: 'You accept or decline each one. When off, the meetings that you have stay.',
  },
  {
    key: 'shareContact',
    label: 'Share my e-mail with connections',
    hint: 'They can then save you as a contact. Organisers always see it.',
  },
] as const;
