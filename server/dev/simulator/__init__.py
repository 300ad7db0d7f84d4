"""Simulated cabinets. They use only the device protocol and import nothing from `vitrine`."""
