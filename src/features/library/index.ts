export { ArticleScreen } from './ArticleScreen';
export { LibraryScreen } from './LibraryScreen';
