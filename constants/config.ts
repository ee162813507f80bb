/** The identifier that both native projects declare. Android finds the bundled audio by it. */
export const APPLICATION_ID = 'app.zizheng.putonghua';

/** The publisher's Firebase project. None of it is secret. While any of it is blank, mock exams are not scored. */
export const FIREBASE_CONFIG = {
  apiKey: '',
  projectId: '',
  scoringUrl: '',
};

/** The publisher's legal pages, which app stores require on a screen that sells. A blank one is not shown. */
export const LEGAL_URLS = {
  terms: '',
  privacy: '',
};
