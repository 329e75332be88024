import { counted, defineWords } from './define';

export const incidentCardWords = defineWords(
  {
    reportedLate: '遅れて公表',
    cityWide: '市区町村全域',
    listedTowns: (count: number) => `${count}地区`,
    roughly: (distance: string) => `約${distance}`,
    sometimeIn: (year: number) => `${year}年中`,
    status: { corrected: '訂正あり', resolved: '解決', lifted: '解除', withdrawn: '取り下げ' },
  },
  {
    reportedLate: 'reported late',
    cityWide: 'city-wide',
    listedTowns: (count) => counted(count, 'town'),
    roughly: (distance) => `about ${distance}`,
    sometimeIn: (year) => `During ${year}`,
    status: { corrected: 'corrected', resolved: 'resolved', lifted: 'lifted', withdrawn: 'withdrawn' },
  },
);
