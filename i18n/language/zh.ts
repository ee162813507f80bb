import common from './zh/common.json';
import exam from './zh/exam.json';
import library from './zh/library.json';
import paywall from './zh/paywall.json';
import plan from './zh/plan.json';
import progress from './zh/progress.json';
import settings from './zh/settings.json';
import study from './zh/study.json';
import today from './zh/today.json';

export const zh = {
  common,
  exam,
  library,
  paywall,
  plan,
  progress,
  settings,
  study,
  today,
};
