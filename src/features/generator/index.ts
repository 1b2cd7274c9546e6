export { GeneratorPreviewScreen } from './screens/generator-preview-screen';
export { GeneratorScreen } from './screens/generator-screen';
