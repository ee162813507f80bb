import { PAPER_SIZE } from 'core/exam/sections';
import type { Paper, PaperItem } from 'core/exam/types';

function itemsOf(lines: string[], count = lines.length): PaperItem[] {
  return Array.from({ length: count }, (_, index) => {
    const [text, ...spoken] = lines[index % lines.length]!.split(' ');
    return { text: text!, spoken, alternatives: [] };
  });
}

/** The shortest paper that the server takes. */
export const paper: Paper = {
  characters: itemsOf(
    ['山 shan1', '河 he2', '水 shui3', '大 da4', '家 jia1'],
    PAPER_SIZE.characters,
  ),
  words: itemsOf(['学校 xue2 xiao4', '工作 gong1 zuo4'], PAPER_SIZE.words),
  passage: {
    id: 'test',
    title: '天气',
    clauses: itemsOf(['今天天气晴朗。 jin1 tian1 tian1 qi4 qing2 lang3']),
  },
  topics: ['朋友', '家乡'],
};
