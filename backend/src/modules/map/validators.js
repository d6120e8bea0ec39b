import Joi from "joi";
import validate from "../../middleware/validate.js";
import { MAX_TILE_ZOOM } from "../../region/tiles.js";
import { LIBRARY_FILES } from "./library.js";

const index = Joi.number().integer().min(0);
const position = index.max(2 ** MAX_TILE_ZOOM - 1);

export const validateTile = validate({
  params: Joi.object({
    region: Joi.string(),
    z: index.max(MAX_TILE_ZOOM),
    x: position,
    y: position,
  }),
});

export const validateLibraryFile = validate({
  params: Joi.object({
    version: Joi.string(),
    file: Joi.string().valid(...LIBRARY_FILES),
  }),
});
