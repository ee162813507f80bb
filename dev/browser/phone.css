@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  src: url('../../assets/fonts/font/plus_jakarta_sans_400.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600;
  src: url('../../assets/fonts/font/plus_jakarta_sans_600.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url('../../assets/fonts/font/plus_jakarta_sans_700.ttf');
}

@font-face {
  font-family: 'LXGW WenKai';
  src: url('../../assets/fonts/font/lxgw_wenkai_400.ttf');
}

/* Phones fall back to their own sans-serif Chinese face; a browser would pick a serif one. */
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  src:
    local('PingFang SC'), local('Microsoft YaHei'), local('Noto Sans CJK SC');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600;
  src:
    local('PingFang SC Semibold'), local('Microsoft YaHei Bold'),
    local('Noto Sans CJK SC Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src:
    local('PingFang SC Semibold'), local('Microsoft YaHei Bold'),
    local('Noto Sans CJK SC Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A covered screen must keep its size, or FlashList mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.picker {
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid gray;
  border-radius: 12px;
  font: 16px 'Plus Jakarta Sans';
  color-scheme: light dark;
}

/* A phone draws no ring of its own; the field's border shows the focus. */
input:not(.picker) {
  outline: none;
}
