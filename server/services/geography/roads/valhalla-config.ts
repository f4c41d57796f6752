/**
 * What Valhalla needs in order to answer from the tiles in `tileDir`. It refuses
 * to start without the limits of services that are never called here, so those
 * carry its own defaults.
 */
export const serviceConfig = (tileDir: string) => ({
  logging: { type: '' },
  mjolnir: { tile_dir: tileDir, max_cache_size: 256_000_000 },
  loki: {
    actions: ['locate', 'sources_to_targets'],
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 35_000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {
    // The other algorithm is faster, but its many-to-one times come out
    // minutes shorter than the same drives asked for one by one.
    source_to_target_algorithm: 'costmatrix',
    // Without a second pass, houses on residents-only streets get no route.
    costmatrix: { allow_second_pass: true },
    max_reserved_labels_count_bidir_dijkstras: 10_000,
  },
  meili: { default: { breakage_distance: 2000 } },
  service_limits: {
    auto: {
      max_distance: 5_000_000,
      max_locations: 20,
      max_matrix_distance: 400_000,
      max_matrix_location_pairs: 2500,
    },
    skadi: { max_shape: 750_000, min_resample: 10 },
    isochrone: {
      max_contours: 4,
      max_time_contour: 120,
      max_distance: 25_000,
      max_locations: 1,
      max_distance_contour: 200,
    },
    trace: {
      max_distance: 200_000,
      max_gps_accuracy: 100,
      max_search_radius: 100,
      max_shape: 16_000,
      max_alternates: 3,
      max_alternates_shape: 100,
    },
    max_exclude_locations: 50,
    max_reachability: 100,
    max_radius: 200,
    max_alternates: 2,
    max_exclude_polygons_length: 10_000,
  },
});
