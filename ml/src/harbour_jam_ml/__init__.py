"""Training, export and evaluation of the models that Harbour Jam ships."""
