// Valhalla's own generator for this needs Python, which a user may not have.
import path from "node:path";

const FAR = 5_000_000;
export const UNLIMITED = 1e8;
/** Each engine thread keeps 13 KB for each of these, for good. */
export const MOST_REACH = 200;
/** The search memory that each engine thread keeps for each graph between calls. */
const KEPT_LABELS = 20_000;

export const tileArchiveOf = (tileDir) => path.join(tileDir, "tiles.tar");

const limits = {
  max_distance: FAR,
  max_locations: 100,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

const mostSearched = {
  max_allowed_up_transitions: { 1: UNLIMITED, 2: 100 },
  max_expand_within_distance: { 0: UNLIMITED, 1: UNLIMITED, 2: 5000 },
};

/** A mapped tile counts as 1 KB. The builder's are loose, and the largest must fit. */
export const CACHE_BYTES = { reading: 8e6, building: 256 * 2 ** 20 };

/** Settings for building and reading the graph in `tileDir`. */
export const valhallaConfig = (tileDir, cacheBytes = CACHE_BYTES.reading) => ({
  logging: { type: "" },
  mjolnir: {
    tile_dir: tileDir,
    tile_extract: tileArchiveOf(tileDir),
    // The default cache indexes the whole planet, in each thread.
    use_lru_mem_cache: true,
    max_cache_size: cacheBytes,
    id_table_size: 1_000_000,
    hierarchy: true,
    shortcuts: true,
    include_bicycle: false,
    include_pedestrian: false,
    data_processing: { use_admin_db: false },
  },
  loki: {
    actions: ["locate", "route", "trace_attributes"],
    use_connectivity: false,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 1000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
      mvt_max_age: "0",
    },
  },
  thor: {
    source_to_target_algorithm: "select_optimal",
    max_reserved_labels_count_astar: KEPT_LABELS,
    max_reserved_labels_count_bidir_astar: KEPT_LABELS,
  },
  meili: {
    mode: "auto",
    customizable: [],
    default: { breakage_distance: 2000 },
    grid: { size: 500, cache_size: 1 },
  },
  service_limits: {
    motorcycle: limits,
    pedestrian: {
      ...limits,
      min_multimodal_walking_distance: 1,
      max_multimodal_walking_distance: 1,
    },
    status: { allow_verbose: false },
    skadi: { max_shape: 1, min_resample: 10 },
    isochrone: {
      ...limits,
      max_contours: 1,
      max_time_contour: 1,
      max_distance_contour: 1,
    },
    trace: {
      max_distance: FAR,
      max_gps_accuracy: 100,
      max_search_radius: 100,
      max_shape: 1_000_000,
      max_alternates: 0,
      max_alternates_shape: 0,
    },
    max_exclude_locations: 0,
    max_exclude_polygons_length: 0,
    max_reachability: MOST_REACH,
    max_radius: 200,
    max_timedep_distance: FAR,
    max_alternates: 0,
    hierarchy_limits: {
      allow_modification: true,
      bidirectional_astar: mostSearched,
      unidirectional_astar: mostSearched,
    },
    min_linear_cost_factor: 1,
    max_linear_cost_edges: 1_000_000,
    allow_hard_exclusions: true,
  },
});
