import { buildCatalogObject } from '@dev/fixtures/catalog';
import { advanceTime, renderComponent } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { ObjectList } from './ObjectList';

describe('ObjectList', () => {
  it('requests the next thumbnail after one has failed', async () => {
    const objects = ['M1', 'M2', 'M3'].map((id) => buildCatalogObject({ id }));
    await renderComponent(
      <ObjectList objects={objects} planning={null} onSelect={jest.fn()} />,
    );
    await advanceTime(1000);

    fireEvent(screen.UNSAFE_getAllByType(Image)[0], 'error');

    expect(screen.UNSAFE_getAllByType(Image).at(-1).props.source.uri).toContain(
      '/M3/',
    );
  });
});
