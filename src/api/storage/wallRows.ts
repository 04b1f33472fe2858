import { wallSchema } from '../wall/schema';
import type { Layer, Wall } from '../wall/types';
import {
  createInsertStatement,
  decodeBoolean,
  decodeOptionalGroup,
  omitNulls,
  type ColumnValues,
} from './rows';
import type { SqlRow, SqlStatement } from './types';
import { findLayerProblem, isBuiltInMaterialId } from './validateRecords';

function encodeWall(wall: Wall): ColumnValues {
  const { location, room, uValueTarget } = wall;
  return {
    id: wall.id,
    name: wall.name,
    kind: wall.kind,
    template_id: wall.templateId,
    location_source: location.source,
    lat: location.lat,
    lon: location.lon,
    elevation_m: location.elevationM,
    is_elevation_entered: location.isElevationEntered,
    city_id: location.cityId,
    is_location_confirmed: location.isConfirmed,
    climate_json: JSON.stringify(location.monthly),
    climate_override_json: wall.climateOverride && JSON.stringify(wall.climateOverride),
    room_type_id: room.typeId,
    room_temp_c: room.tempC,
    is_room_temp_entered: room.isTempEntered,
    room_measured_rh: room.measuredRh,
    target_reference_id: uValueTarget?.kind === 'reference' ? uValueTarget.referenceId : undefined,
    target_u_value: uValueTarget?.kind === 'custom' ? uValueTarget.uValue : undefined,
    layer_count: wall.layers.length,
    created_at: wall.createdAt,
    updated_at: wall.updatedAt,
  };
}

function encodeLayer(layer: Layer, position: number, wallId: string): ColumnValues {
  const isBuiltIn = isBuiltInMaterialId(layer.materialId);
  return {
    wall_id: wallId,
    position,
    id: layer.id,
    built_in_material_id: isBuiltIn ? layer.materialId : undefined,
    custom_material_id: isBuiltIn ? undefined : layer.materialId,
    thickness_mm: layer.thicknessMm,
    lambda_override: layer.lambdaOverride,
    mu_override: layer.muOverride,
    sd_override_m: layer.sdOverride,
    framing_area_fraction: layer.framing?.areaFraction,
    framing_lambda: layer.framing?.lambda,
    framing_width_mm: layer.framing?.dimensions?.widthMm,
    framing_spacing_mm: layer.framing?.dimensions?.spacingMm,
    fix_type: layer.fixType,
  };
}

export function createWallInsertStatements(wall: Wall): SqlStatement[] {
  const wallStatement = createInsertStatement('walls', [encodeWall(wall)]);
  const layerRows = wall.layers.map((layer, position) => encodeLayer(layer, position, wall.id));
  return layerRows.length > 0 ? [wallStatement, createInsertStatement('layers', layerRows)] : [wallStatement];
}

/** Passes text that is not JSON through, for the schema to reject. */
function decodeJson(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) ?? value : value;
  } catch {
    return value;
  }
}

function decodeLayer(row: SqlRow): SqlRow {
  return omitNulls({
    id: row.id,
    materialId: row.built_in_material_id ?? row.custom_material_id,
    thicknessMm: row.thickness_mm,
    lambdaOverride: row.lambda_override,
    muOverride: row.mu_override,
    sdOverride: row.sd_override_m,
    framing: decodeOptionalGroup({
      areaFraction: row.framing_area_fraction,
      lambda: row.framing_lambda,
      dimensions: decodeOptionalGroup({ widthMm: row.framing_width_mm, spacingMm: row.framing_spacing_mm }),
    }),
    fixType: row.fix_type,
  });
}

function decodeUValueTarget(row: SqlRow): SqlRow | null {
  if (row.target_reference_id !== null) {
    return { kind: 'reference', referenceId: row.target_reference_id };
  }
  return row.target_u_value === null ? null : { kind: 'custom', uValue: row.target_u_value };
}

/** Null when the wall is unreadable. `customMaterialIds` holds the readable custom materials. */
export function decodeWall(
  row: SqlRow,
  layerRows: SqlRow[],
  customMaterialIds: ReadonlySet<string>,
): Wall | null {
  if (layerRows.length !== row.layer_count) {
    return null;
  }
  const { data: wall } = wallSchema.safeParse(
    omitNulls({
      id: row.id,
      name: row.name,
      kind: row.kind,
      templateId: row.template_id,
      location: omitNulls({
        source: row.location_source,
        lat: row.lat,
        lon: row.lon,
        elevationM: row.elevation_m,
        isElevationEntered: decodeBoolean(row.is_elevation_entered),
        cityId: row.city_id,
        isConfirmed: decodeBoolean(row.is_location_confirmed),
        monthly: decodeJson(row.climate_json),
      }),
      climateOverride: decodeJson(row.climate_override_json),
      room: omitNulls({
        typeId: row.room_type_id,
        tempC: row.room_temp_c,
        isTempEntered: decodeBoolean(row.is_room_temp_entered),
        measuredRh: row.room_measured_rh,
      }),
      uValueTarget: decodeUValueTarget(row),
      layers: layerRows.map(decodeLayer),
      createdAt: row.created_at,
      updatedAt: row.updated_at,
    }),
  );
  return wall && findLayerProblem(wall, customMaterialIds) === null ? wall : null;
}
