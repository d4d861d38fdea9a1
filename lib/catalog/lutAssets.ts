import candle from "../../assets/luts/candle.png";
import cinema from "../../assets/luts/cinema.png";
import clear from "../../assets/luts/clear.png";
import daylight from "../../assets/luts/daylight.png";
import evening from "../../assets/luts/evening.png";
import forest from "../../assets/luts/forest.png";
import fresh from "../../assets/luts/fresh.png";
import horizon from "../../assets/luts/horizon.png";
import ink from "../../assets/luts/ink.png";
import joy from "../../assets/luts/joy.png";
import linen from "../../assets/luts/linen.png";
import moon from "../../assets/luts/moon.png";
import neon from "../../assets/luts/neon.png";
import paper from "../../assets/luts/paper.png";
import postcard from "../../assets/luts/postcard.png";
import rain from "../../assets/luts/rain.png";
import sand from "../../assets/luts/sand.png";
import silver from "../../assets/luts/silver.png";
import soft from "../../assets/luts/soft.png";
import stage from "../../assets/luts/stage.png";
import sunny from "../../assets/luts/sunny.png";
import sunset from "../../assets/luts/sunset.png";
import velvet from "../../assets/luts/velvet.png";
import wool from "../../assets/luts/wool.png";
import type { StyleId } from "./styles";

export const LUT_ASSETS: Record<StyleId, number> = {
  candle,
  cinema,
  clear,
  daylight,
  evening,
  forest,
  fresh,
  horizon,
  ink,
  joy,
  linen,
  moon,
  neon,
  paper,
  postcard,
  rain,
  sand,
  silver,
  soft,
  stage,
  sunny,
  sunset,
  velvet,
  wool,
};
