import memoize from 'lodash/memoize';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { FigureCanvas, type FigureProps } from './figure-canvas';
import { getFigurePaths } from './figure-paths';
import { getPose, type PoseName } from './pose';

const getPosePaths = memoize((poseName: PoseName) => getFigurePaths(getPose(poseName)));

export function Figure(props: FigureProps): ReactNode {
  const paths = getPosePaths(props.pose);

  return (
    <FigureCanvas
      {...props}
      renderLayer={({ shape, paint }, layerIndex) => (
        <Path key={layerIndex} d={paths[shape]} {...paint} />
      )}
    />
  );
}
