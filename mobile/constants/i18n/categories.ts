import { defineWords } from './define';

export const categoryWords = defineWords(
  {
    title: '種類',
    all: 'すべての種類',
    several: (first: string, others: number) => `${first} ほか${others}種類`,
    done: '完了',
    clear: '選択を解除',
    wholeFamily: 'すべて',
    families: {
      people: '子ども・不審者',
      sexual: '性犯罪',
      violence: '暴力',
      property: '盗難・詐欺',
      emergency: '事故・緊急',
      nature: '動物・災害',
      daily: 'くらし',
    },
  },
  {
    title: 'Categories',
    all: 'All categories',
    several: (first, others) => `${first} +${others}`,
    done: 'Done',
    clear: 'Clear',
    wholeFamily: 'All',
    families: {
      people: 'People and children',
      sexual: 'Sexual offences',
      violence: 'Violence',
      property: 'Property and fraud',
      emergency: 'Traffic and emergencies',
      nature: 'Animals and weather',
      daily: 'Everyday matters',
    },
  },
);
