.store-select {
  width: 84px;
  border: 0;
  background: transparent;
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
  text-transform: capitalize;
  cursor: pointer;

  option {
    background: Canvas;
    color: CanvasText;
  }
}
