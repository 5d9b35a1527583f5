export { RecordNotFound as default } from '../src/components/layout/RecordNotFound';
