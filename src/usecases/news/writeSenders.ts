import type { NewsWrite } from '../../entities/news/writes';
import type { WriteSenders } from '../queue/writeSender';

export const newsWriteSenders: WriteSenders<NewsWrite> = {};
