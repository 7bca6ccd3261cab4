import { useTimeZone } from '@/actions/site';
import type { ConnectorStatus, Optics, Rig } from '@/api/types.gen';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import {
  formatBytes,
  formatCount,
  formatNumber,
  formatQuantity,
  formatResolution,
  isKnown,
  joinDetails,
  UNKNOWN_VALUE,
} from '@/helpers/formatting/format-number';
import {
  formatFullDate,
  formatRecentTime,
} from '@/helpers/formatting/format-time';
import { getNowMs } from '@/stores/connection.store';

const formatVersion = (version: string | null | undefined) =>
  version ? `Version ${version}` : UNKNOWN_VALUE;

const describeBacklog = ({
  backlogFrameCount,
  backlogBytes,
}: ConnectorStatus) =>
  backlogFrameCount > 0
    ? joinDetails(
        `${formatCount(backlogFrameCount, 'frame')} waiting`,
        formatBytes(backlogBytes),
      )
    : 'Nothing waiting';

const describeTelescope = ({ focalLengthMm, focalRatio }: Optics) =>
  joinDetails(
    formatQuantity(focalLengthMm, 'mm'),
    isKnown(focalRatio) && `f/${formatNumber(focalRatio, 1)}`,
  );

const describeSensor = ({
  sensorWidthPx,
  sensorHeightPx,
  pixelSizeUm,
}: Optics) =>
  joinDetails(
    isKnown(sensorWidthPx) && formatResolution(sensorWidthPx, sensorHeightPx),
    formatQuantity(pixelSizeUm, 'µm', 2),
  );

interface Props {
  rig: Rig;
}

export const RigDetails = ({
  rig: { state, pairedAt, lastContactAt, connector, profile },
}: Props) => {
  const timeZone = useTimeZone();

  return (
    <>
      <RowGroup>
        <Row
          icon="laptop"
          title={connector?.computerName ?? 'Rig computer'}
          subtitle={`Paired on ${formatFullDate(pairedAt, timeZone)}`}
        />
        {state !== 'online' && (
          <Row
            icon="clock-outline"
            title="Last contact"
            value={
              lastContactAt
                ? formatRecentTime(lastContactAt, timeZone, getNowMs())
                : 'None yet'
            }
          />
        )}
        <Row
          icon="cloud-upload-outline"
          title="Uploads"
          subtitle={connector ? describeBacklog(connector) : UNKNOWN_VALUE}
        />
        <Row
          icon="application-outline"
          title="N.I.N.A."
          value={formatVersion(connector?.ninaVersion)}
        />
        <Row
          icon="connection"
          title="Connector"
          value={formatVersion(connector?.connectorVersion)}
        />
      </RowGroup>
      {profile && (
        <>
          <SectionHeader
            title="Equipment"
            detail="From N.I.N.A.’s profile"
            detailColor="textMuted"
          />
          <RowGroup>
            <Row
              icon="telescope"
              title="Telescope"
              subtitle={describeTelescope(profile.optics)}
            />
            <Row
              icon="camera"
              title={profile.optics.cameraName ?? 'Camera'}
              subtitle={describeSensor(profile.optics)}
            />
            {profile.filters.length > 0 && (
              <Row
                icon="movie-roll"
                title="Filters"
                subtitle={joinDetails(...profile.filters)}
              />
            )}
          </RowGroup>
        </>
      )}
    </>
  );
};
