import { openURL } from 'expo-linking';
import { Fragment } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { APP_VERSION } from '@/helpers/app-version';

import { CREDIT_SECTIONS } from './credits';

export const AboutScreen = () => (
  <StackScreen title="About">
    <Wordmark caption={`Version ${APP_VERSION}`} className="pb-3" />
    <RowGroup>
      <Row
        icon="source-branch"
        title="Open source"
        subtitle="Free to use, study and change under the MIT licence."
      />
      <Row
        icon="shield-check-outline"
        title="No trackers, no ads"
        subtitle="Your location and your frames go only to the server that you signed in to."
      />
    </RowGroup>
    {CREDIT_SECTIONS.map(({ title, credits }) => (
      <Fragment key={title}>
        <SectionHeader title={title} />
        <RowGroup>
          {credits.map(({ name, description, license, url }) => (
            <Row
              key={name}
              title={name}
              subtitle={description}
              trailing={<Icon name="open-in-new" size={18} />}
              hasChevron={false}
              onPress={() => openURL(url)}
            >
              <Text variant="smallStrong" color="accent" className="pt-0.5">
                {license}
              </Text>
            </Row>
          ))}
        </RowGroup>
      </Fragment>
    ))}
  </StackScreen>
);
