import type { Material } from '@/domain/material';

export const materialStrings = {
  title: 'Materials',
  note: 'For new blocks. Built blocks keep theirs.',
  unlock: 'Unlock with Pro',
  names: {
    plain: 'Plain',
    marble: 'Marble',
    granite: 'Granite',
    bronze: 'Bronze',
    glass: 'Glass',
    obsidian: 'Obsidian',
  } satisfies Record<Material, string>,
};
