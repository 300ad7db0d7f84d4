export const PLOT_HEIGHT = 112;
export const VALUE_AXIS_WIDTH = 34;
export const AXIS_LABEL_HEIGHT = 16;
