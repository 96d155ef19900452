export { SubjectEditorScreen as default } from '@/features/subjects/SubjectEditorScreen';
