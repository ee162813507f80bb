/** Hong Kong, the region nearest to most candidates. */
export const REGION = 'asia-east2';
