export { AnswerFormScreen as default } from '../../../screens/prayers/answer-form-screen';
