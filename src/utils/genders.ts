import type { Gender } from '../api/types';

export const GENDERS: Gender[] = ['woman', 'man', 'other', 'undisclosed'];
