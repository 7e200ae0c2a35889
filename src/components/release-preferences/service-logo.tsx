import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import type { StreamingService } from '@/lib/api/generated';
import { getAvatarColor } from '@/lib/theme/avatar-colors';

interface ServiceLogoProps {
  service: StreamingService;
}

export function ServiceLogo({ service: { id, name, logoUrl } }: ServiceLogoProps): ReactElement {
  return <Avatar isSquare name={name} imageUrl={logoUrl} color={getAvatarColor(String(id), [])} />;
}
