import type { ReactNode } from 'react';

import packageJson from '../../../package.json';
import { DetailScreen } from '../../components/detail-screen';
import { Card, CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { ListRow } from '../../ui/list-row';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';

const CREDITS = {
  'Bible texts': [
    {
      title: 'World English Bible',
      subtitle: 'Public domain. From eBible.org, which holds the name as a trademark.',
    },
    {
      title: 'King James Version, 1769',
      subtitle: 'Public domain outside the United Kingdom. From CrossWire and eBible.org.',
    },
    { title: 'Young’s Literal Translation, 1898', subtitle: 'Public domain. Translated by Robert Young.' },
  ],
  'Fonts and icons': [
    { title: 'Literata', subtitle: '© 2017 The Literata Project Authors. SIL Open Font License 1.1.' },
    { title: 'Inter', subtitle: '© 2020 The Inter Project Authors. SIL Open Font License 1.1.' },
    { title: 'Lucide', subtitle: '© Lucide Icons and Contributors. ISC License.' },
  ],
};

export function AboutScreen(): ReactNode {
  return (
    <DetailScreen title="About" subtitle={`Christian Life Planner, version ${packageJson.version}`}>
      <Card tone="primaryContainer">
        <Column gap="sm">
          <Text variant="heading" role="heading">
            What you write stays yours.
          </Text>
          <Text variant="excerpt">
            There is no account, no cloud storage and no tracking. The app never goes online, and your
            prayers, notes and plans leave this phone only when you choose to move them.
          </Text>
        </Column>
      </Card>
      {Object.entries(CREDITS).map(([label, credits]) => (
        <Field key={label} label={label}>
          <CardList>
            {credits.map((credit) => (
              <ListRow key={credit.title} {...credit} />
            ))}
          </CardList>
        </Field>
      ))}
    </DetailScreen>
  );
}
