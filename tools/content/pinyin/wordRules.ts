import { ANYWHERE, type Rules } from './context';

/** The reading that is usual in prose, where the dictionary has several or only a casual one. */
const USUAL_READINGS = `
  不是 bu4 shi4, 便宜 pian2 yi5, 个头 ge4 tou2, 尽可能 jin3 ke3 neng2, 尽快 jin3 kuai4, 尽量 jin3 liang4,
  出来 chu1 lai2, 出息 chu1 xi5, 分量 fen4 liang4, 告诉 gao4 su5, 恶心 e3 xin1, 土地 tu3 di4,
  大夫 dai4 fu5, 大方 da4 fang5, 大爷 da4 ye5, 大都 da4 du1, 好处 hao3 chu4, 好吃 hao3 chi1,
  媳妇 xi2 fu5, 孙子 sun1 zi5, 小子 xiao3 zi5, 金子 jin1 zi5, 狮子 shi1 zi5, 管子 guan3 zi5,
  单子 dan1 zi5, 笼子 long2 zi5, 工夫 gong1 fu5, 故事 gu4 shi5, 本事 ben3 shi5, 生意 sheng1 yi5,
  买卖 mai3 mai5, 裁缝 cai2 feng5, 结实 jie1 shi5, 罢了 ba4 le5, 琢磨 zuo2 mo5, 起来 qi3 lai5,
  花儿 hua1 r5, 重点 zhong4 dian3, 空地 kong4 di4, 散落 san4 luo4, 明朝 ming2 chao2, 当时 dang1 shi2,
  当年 dang1 nian2, 当天 dang4 tian1, 当晚 dang4 wan3, 温和 wen1 he2, 多少 duo1 shao5, 女人 nv3 ren2,
  一个 yi1 ge4, 另一个 ling4 yi1 ge4, 几个 ji3 ge4, 还是 hai2 shi4, 真是 zhen1 shi4, 刚刚 gang1 gang1, 看来 kan4 lai2,
  露出 lou4 chu1, 差事 chai1 shi5, 厚薄 hou4 bo2, 粘连 zhan1 lian2, 中式 zhong1 shi4,
  调拨 diao4 bo1, 当夜 dang4 ye4, 组成部分 zu3 cheng2 bu4 fen5`;

export const WORD_RULES: Rules = {
  ...Object.fromEntries(
    USUAL_READINGS.split(',').map(entry => {
      const [word = '', ...syllables] = entry.trim().split(' ');
      return [word, [[syllables.join(' ')]]];
    }),
  ),
  东西: [
    ['dong1 xi1', /_(?:[长宽两]|南北|方向|走向)|(?:南北|横贯)_/],
    ['dong1 xi5'],
  ],
  地方: [['di4 fang1', /_(?:政府|特色|戏|志|性|官)/], ['di4 fang5']],
  人家: [['ren2 jia1', /[户的有些村下里]_/], ['ren2 jia5']],
  精神: [['jing1 shen5', /(?:[很真挺]|抖擞)_/], ['jing1 shen2']],
  结果: [['jie1 guo3', /(?:开花|不)_/], ['jie2 guo3']],
  教会: [['jiao1 hui4', /_[了我你他她]/], ['jiao4 hui4']],
  背着: [['bei4 zhe5', /_(?:手|双手|光)/], ['bei1 zhe5']],
  正当: [['zheng4 dang4', /不_|_(?:的|理由|权益|$)/], ['zheng4 dang1']],
  分子: [['fen4 zi3', /(?:知识|积极|一)_/], ['fen1 zi3']],
  重重: [['zhong4 zhong4', /_[地的]/], ['chong2 chong2']],
  朝阳: [['chao2 yang2', /_(?:的|$)/, /^n\d_/], ['zhao1 yang2']],
  地道: [['di4 dao5', /[很真不]_|_的/], ['di4 dao4']],
  同行: [['tong2 xing2', /[与和跟路].*_|_的/], ['tong2 hang2']],
  睡着: [['shui4 zhe5', /[地在正]_(?!了)/], ['shui4 zhao2']],
  穿着: [
    ['chuan1 zhuo2', /的_|_(?:$|打扮)/],
    ['chuan1 zhuo2', /_..$/, /_a2/],
    ['chuan1 zhe5'],
  ],
  一行: [['yi1 xing2', /们_|_.{0,3}人/], ['yi1 hang2']],
  为人: [['wei2 ren2', /的_|_(?:$|的|处世|正直|师表|[很之])/], ['wei4 ren2']],
  点着: [['dian3 zhao2', /_(?:了|$)/], ['dian3 zhe5']],
  转动: [['zhuan3 dong4', /_(?:身|腰|脖)/], ['zhuan4 dong4']],
  过去: [['guo4 qu5', ANYWHERE, /^v1_/], ['guo4 qu4']],
};
