import { View, type ViewProps } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';

const ALL_EDGES: Edge[] = ['top', 'right', 'bottom', 'left'];

interface Props extends ViewProps {
  edges?: Edge[];
}

/** Pads by the insets in JavaScript; the native SafeAreaView jumps during screen transitions. */
export const SafeArea = ({ edges = ALL_EDGES, style, ...viewProps }: Props) => {
  const insets = useSafeAreaInsets();
  const getInset = (edge: Edge) => (edges.includes(edge) ? insets[edge] : 0);
  const padding = {
    paddingTop: getInset('top'),
    paddingRight: getInset('right'),
    paddingBottom: getInset('bottom'),
    paddingLeft: getInset('left'),
  };

  return <View style={[padding, style]} {...viewProps} />;
};
