// The icon of each ticket category.
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const categoryIcons = {
  question: CircleQuestionMark,
  suggestion: Lightbulb,
  problem: TriangleAlert,
};
