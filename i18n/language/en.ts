import common from './en/common.json';
import exam from './en/exam.json';
import library from './en/library.json';
import paywall from './en/paywall.json';
import plan from './en/plan.json';
import progress from './en/progress.json';
import settings from './en/settings.json';
import study from './en/study.json';
import today from './en/today.json';

export const en = {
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
