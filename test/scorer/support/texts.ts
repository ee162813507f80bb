import { parsePaper } from 'tools/scorer/paperFile';

const itemsOf = (text: string) => parsePaper(text.replaceAll(',', '\n'));

export const CHARACTERS = itemsOf(`
  山 shan1, 河 he2, 水 shui3, 大 da4, 家 jia1, 南 nan2, 走 zou3, 路 lu4, 花 hua1, 茶 cha2
  米 mi3, 菜 cai4, 天 tian1, 学 xue2, 好 hao3, 看 kan4, 书 shu1, 白 bai2, 火 huo3, 笑 xiao4
  高 gao1, 球 qiu2, 马 ma3, 住 zhu4, 东 dong1, 朋 peng2, 雨 yu3, 饭 fan4, 三 san1, 人 ren2`);

export const WORDS = itemsOf(`
  学校 xue2 xiao4, 工作 gong1 zuo4, 老师 lao3 shi1, 桌子 zhuo1 zi5, 水果 shui2 guo3
  好玩儿 hao3 wanr2, 国家 guo2 jia1, 开始 kai1 shi3, 电话 dian4 hua4, 南方 nan2 fang1`);

export const CLAUSES = itemsOf(`
  我的家乡在一座大山脚下 wo3 de5 jia1 xiang1 zai4 yi2 zuo4 da4 shan1 jiao3 xia4
  村口有条弯曲的小河 cun1 kou2 you3 tiao2 wan1 qu1 de5 xiao3 he2
  春天到来的时候 chun1 tian1 dao4 lai2 de5 shi2 hou5
  两岸开满白色的梨花 liang3 an4 kai1 man3 bai2 se4 de5 li2 hua1
  孩子们常在树下读书 hai2 zi5 men5 chang2 zai4 shu4 xia4 du2 shu1
  直到太阳落山才回去吃饭 zhi2 dao4 tai4 yang2 luo4 shan1 cai2 hui2 qu4 chi1 fan4`);
