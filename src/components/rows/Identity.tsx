import { Avatar, type AvatarProps } from '../badges/Avatar';
import { Tag, type TagProps } from '../badges/Tag';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

export interface IdentityProps extends Omit<AvatarProps, 'large'> {
  /** Shown in place of the name. */
  title?: string;
  detail?: string;
  tag?: TagProps | null;
  heading?: boolean;
}

/** An avatar beside a name and one line about them. */
export function Identity({
  title,
  detail,
  tag,
  heading,
  ...avatar
}: IdentityProps) {
  return (
    <Row gap="md" fill>
      <Avatar {...avatar} />
      <Stack fill>
        <Row>
          <Text
            role={heading ? 'heading' : undefined}
            size={heading ? 'heading' : 'body'}
            weight={heading ? 'bold' : 'medium'}
            numberOfLines={1}
          >
            {title ?? avatar.name}
          </Text>
          {tag && <Tag {...tag} />}
        </Row>
        {detail ? (
          <Text size="small" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
