import { dismissAttention, listAttention } from './list';

export const attentionHandlers = { dismissAttention, listAttention };
