export { dismissAttention, listAttention } from './list';
