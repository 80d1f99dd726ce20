import { flagCarouselEntry } from './flag-carousel-entry';

export const carouselHandlers = { flagCarouselEntry };
