/** The switches under 'account.reach', in Profile and in Privacy. */
export const REACH_CHOICES = [
  {
    key: 'directoryVisible',
    label: 'account.visible',
    hint: 'account.visibleHint',
  },
  {
    key: 'meetingsEnabled',
    label: 'account.meetings',
    hint: 'account.meetingsHint',
  },
  {
    key: 'shareContact',
    label: 'account.share',
    hint: 'account.shareHint',
  },
] as const;
