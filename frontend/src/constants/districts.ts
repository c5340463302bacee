import type { District } from '../api/generated';

export const REGIONS = [
  { name: 'hongKongIsland', districts: ['central_western', 'wan_chai', 'eastern', 'southern'] },
  {
    name: 'kowloon',
    districts: ['yau_tsim_mong', 'sham_shui_po', 'kowloon_city', 'wong_tai_sin', 'kwun_tong'],
  },
  {
    name: 'newTerritories',
    districts: [
      'kwai_tsing',
      'tsuen_wan',
      'tuen_mun',
      'yuen_long',
      'north',
      'tai_po',
      'sha_tin',
      'sai_kung',
      'islands',
    ],
  },
] as const satisfies { name: string; districts: District[] }[];
