import { SLIDE_UP_OPTIONS } from './options';
import { ArticleScreen } from '../../screens/learn/articles/ArticleScreen';
import {
  EditArticleScreen,
  NewArticleScreen,
} from '../../screens/learn/compose/ArticleEditorScreens';
import { ComposeScreen } from '../../screens/learn/compose/ComposeScreen';
import { LectureEditorScreen } from '../../screens/learn/compose/LectureEditorScreen';
import { LectureScreen } from '../../screens/learn/lectures/LectureScreen';

export const LEARN_ROUTES = [
  // { articleId }
  { name: 'Article', component: ArticleScreen },
  // { lectureId }
  { name: 'Lecture', component: LectureScreen },
  { name: 'Compose', component: ComposeScreen },
  { name: 'NewArticle', component: NewArticleScreen, options: SLIDE_UP_OPTIONS },
  // { article }
  { name: 'EditArticle', component: EditArticleScreen, options: SLIDE_UP_OPTIONS },
  // { lecture? }
  { name: 'LectureEditor', component: LectureEditorScreen, options: SLIDE_UP_OPTIONS },
];
