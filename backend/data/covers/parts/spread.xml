<!-- Colour: main. -->
<g>
  <path d="M-74 8C-80 -30 -40 -46 -6 -43S80 -36 75 6Q78 44 36 42T-30 43T-74 8" fill="{main}"/>
  <path d="M-58 4Q-50 -28 -8 -28M-30 28Q30 34 58 8" stroke="{main -9}" stroke-width="3.5"/>
</g>
